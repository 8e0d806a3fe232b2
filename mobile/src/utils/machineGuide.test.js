import { recommendMachine } from './machineGuide'

test.each([
  ['garden', '0.1'],
  ['piping', '0.3'],
  ['foundation', '0.6'],
  ['earthwork', '1.0'],
  ['demolition', 'breaker'],
])('%s with a wide access takes the class %s', (jobKind, bucketClass) => {
  expect(recommendMachine(jobKind, 'wide')).toEqual({
    bucketClass,
    attachments: [],
    isLimitedByAccess: false,
  })
})

test.each([
  ['medium', '0.3'],
  ['narrow', '0.1'],
])('a %s access limits earthwork to the class %s', (accessWidth, bucketClass) => {
  expect(recommendMachine('earthwork', accessWidth)).toMatchObject({
    bucketClass,
    isLimitedByAccess: true,
  })
})

test('demolition behind a narrow access takes a small machine with a breaker', () => {
  expect(recommendMachine('demolition', 'narrow')).toMatchObject({
    bucketClass: '0.1',
    attachments: ['breaker'],
  })
})
