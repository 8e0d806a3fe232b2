/** @import { Query, Schema } from './queryOptions' */
import { buildPath, request } from './client'
import { defineQuery } from './queryOptions'

const UPLOAD_TIMEOUT_MS = 120_000

/** @type {(userId: string, role: Schema<'Role'>) => Query<'PublicProfile'>} */
export function getProfileQuery(userId, role) {
  return defineQuery('profiles', buildPath`/users/${userId}`, { role })
}

/** @type {(body: Schema<'OperatorProfileInput'>) => Promise<Schema<'OwnOperatorProfile'>>} */
export function saveOperatorProfile(body) {
  return request('PUT', '/me/operator-profile', { data: body })
}

/** @type {Query<'Page_EquipmentItem_'>} */
export const equipmentQuery = defineQuery('profiles', '/me/equipment')

/** @type {(body: Schema<'EquipmentInput'>) => Promise<Schema<'EquipmentItem'>>} */
export function addEquipment(body) {
  return request('POST', '/me/equipment', { data: body })
}

/** @type {(id: string, body: Schema<'EquipmentInput'>) => Promise<Schema<'EquipmentItem'>>} */
export function updateEquipment(id, body) {
  return request('PUT', buildPath`/me/equipment/${id}`, { data: body })
}

export function deleteEquipment(id) {
  return request('DELETE', buildPath`/me/equipment/${id}`)
}

/** @type {(file: unknown, onProgress: (fraction: number) => void) => Promise<Schema<'Licence'>>} */
export function uploadLicence(file, onProgress) {
  const form = new FormData()
  form.append('file', file)
  return request('PUT', '/me/licence', {
    data: form,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  })
}
