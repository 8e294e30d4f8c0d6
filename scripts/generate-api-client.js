// Writes src/api/generated/ from server/openapi.json.
const { execFileSync } = require('node:child_process')
const fs = require('node:fs')
const path = require('node:path')

const { map, mapValues, pick } = require('lodash')

const repositoryRoot = path.resolve(__dirname, '..')
const documentPath = path.join(repositoryRoot, 'server/openapi.json')
const outputDirectory = path.join(repositoryRoot, 'src/api/generated')

const LIMIT_KEYWORDS = [
  'minLength',
  'maxLength',
  'pattern',
  'format',
  'minimum',
  'maximum',
  'minItems',
  'maxItems',
  'enum',
]

const document = JSON.parse(fs.readFileSync(documentPath, 'utf8'))
const { schemas } = document.components

const getSchemaName = (reference) => reference.split('/').pop()

/** Keeps only what openapi-client-axios reads at run time. */
function buildDefinition() {
  const paths = mapValues(document.paths, (operations) =>
    mapValues(operations, ({ operationId, parameters }) => ({
      operationId,
      parameters: parameters?.map((parameter) => pick(parameter, 'name', 'in')),
    })),
  )
  return { openapi: document.openapi, info: pick(document.info, 'title', 'version'), paths }
}

/** Follows a `$ref` and unwraps a nullable `anyOf`. */
function resolveSchema(schema) {
  if (schema.$ref) return resolveSchema(schemas[getSchemaName(schema.$ref)])
  const alternatives = schema.anyOf?.filter(({ type }) => type !== 'null')
  if (alternatives?.length !== 1) return schema
  return { ...resolveSchema(alternatives[0]), ...pick(schema, LIMIT_KEYWORDS) }
}

function getLimits(fieldSchema) {
  const schema = resolveSchema(fieldSchema)
  return { ...pick(schema, LIMIT_KEYWORDS), items: schema.items && getLimits(schema.items) }
}

function collectSchemaNames(node, names) {
  if (typeof node !== 'object' || node === null) return names
  if (node.$ref && !names.has(getSchemaName(node.$ref))) {
    names.add(getSchemaName(node.$ref))
    collectSchemaNames(schemas[getSchemaName(node.$ref)], names)
  }
  Object.values(node).forEach((child) => collectSchemaNames(child, names))
  return names
}

/** Covers the schemas that a client sends: request bodies and socket event payloads. */
function buildFieldLimits() {
  const operations = Object.values(document.paths).flatMap(Object.values)
  const responseSchemaNames = collectSchemaNames(map(operations, 'responses'), new Set())
  const requestSchemaNames = collectSchemaNames(map(operations, 'requestBody'), new Set())

  const inputSchemaNames = Object.keys(schemas).filter(
    (name) =>
      schemas[name].properties && (requestSchemaNames.has(name) || !responseSchemaNames.has(name)),
  )
  return mapValues(pick(schemas, inputSchemaNames), ({ properties, required = [] }) =>
    mapValues(properties, (fieldSchema, field) => ({
      required: required.includes(field),
      ...getLimits(fieldSchema),
    })),
  )
}

function buildTypes() {
  const command = path.join(repositoryRoot, 'node_modules/.bin/openapi')
  return execFileSync(command, ['typegen', '--client', documentPath], { encoding: 'utf8' })
}

const formatJson = (value) => `${JSON.stringify(value, null, 2)}\n`

const files = {
  'definition.json': formatJson(buildDefinition()),
  'fieldLimits.json': formatJson(buildFieldLimits()),
  'types.d.ts': buildTypes(),
}
fs.mkdirSync(outputDirectory, { recursive: true })
for (const [name, content] of Object.entries(files)) {
  fs.writeFileSync(path.join(outputDirectory, name), content)
}
