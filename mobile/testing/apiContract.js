// Checks the fake server's traffic against the real server's OpenAPI file.
import Ajv from 'ajv'
import openApi from '../../server/openapi.json'

const ajv = new Ajv({ unknownFormats: 'ignore', validateSchema: false })
ajv.addSchema({ components: openApi.components }, 'api')

// A literal path such as /orders/nearby must win over /orders/{orderId}.
const PATH_TEMPLATES = Object.keys(openApi.paths).sort(
  (first, second) => first.includes('{') - second.includes('{'),
)

/** The operation for a request, with its route in the form "GET /orders/{orderId}". */
export function findOperation(method, path) {
  const template = PATH_TEMPLATES.find((candidate) =>
    new RegExp(`^${candidate.replace(/\{\w+\}/g, '[^/]+')}$`).test(path),
  )
  const operation = openApi.paths[template]?.[method]
  if (!operation) throw new Error(`openapi.json has no operation for ${method} ${path}`)
  return { ...operation, route: `${method.toUpperCase()} ${template}` }
}

function checkBody(definition, body, description) {
  const reference = definition?.content?.['application/json']?.schema.$ref
  if (reference && !ajv.validate(`api${reference}`, body)) {
    throw new Error(`${description} does not match ${reference}: ${ajv.errorsText()}`)
  }
}

export function checkRequest(operation, { body, params }) {
  const parameterNames = (operation.parameters ?? []).map((parameter) => parameter.name)
  const unknownName = Object.keys(params).find((name) => !parameterNames.includes(name))
  if (unknownName) throw new Error(`${operation.route} has no parameter ${unknownName}`)
  checkBody(operation.requestBody, body, `The request to ${operation.route}`)
}

export function checkResponse(operation, { status, body }) {
  const definition = operation.responses[status]
  if (!definition) throw new Error(`${operation.route} does not document status ${status}`)
  checkBody(definition, body, `The response of ${operation.route}`)
}

export function getSuccessStatus(operation) {
  return Number(Object.keys(operation.responses)[0])
}

/** The values of an enum schema, or of a schema's enum property. */
export function getEnumValues(schemaName, propertyName) {
  const schema = openApi.components.schemas[schemaName]
  return (propertyName ? schema.properties[propertyName] : schema).enum
}
