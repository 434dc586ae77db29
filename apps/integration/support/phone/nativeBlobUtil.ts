// The native half of react-native-blob-util. The library's real JavaScript runs on top of it.
import * as fs from 'node:fs'
import { buffer } from 'node:stream/consumers'
import { gunzipSync } from 'node:zlib'
import { hashFile } from '../testApp'
import { describeNativeError, sendNativeRequest } from './nativeHttp'
import { phone } from './phoneState'

const WRAP_PREFIX = 'ReactNativeBlobUtil-file://'
const controllerByTaskId = new Map()

function readRequestBody(body, headers) {
  if (!body) return undefined
  if (!body.startsWith(WRAP_PREFIX)) {
    return Buffer.from(
      body,
      headers['content-type']?.startsWith('application/octet') ? 'base64' : 'utf8',
    )
  }
  const wrappedPath = body.slice(WRAP_PREFIX.length)
  const path =
    phone.os === 'ios' ? decodeURIComponent(wrappedPath.replace(/[#?].*/, '')) : wrappedPath
  return fs.existsSync(path) && !phone.faults.losesBodyFile
    ? fs.readFileSync(path)
    : Buffer.alloc(0)
}

/** With a full disk, iOS writes a short file and reports success. */
function writeBytes(path, bytes, flag = 'w') {
  if (phone.faults.isDiskFull && phone.os === 'android') throw new Error('Download interrupted.')
  fs.writeFileSync(path, phone.faults.isDiskFull ? bytes.subarray(1) : bytes, { flag })
}

async function runTask({ options, taskId, method, url, headers, body }) {
  const controller = new AbortController()
  controllerByTaskId.set(taskId, controller)
  const requestBody = readRequestBody(body, headers)
  const response = await sendNativeRequest({
    method,
    url,
    headers,
    body: requestBody,
    signal: controller.signal,
    followsRedirects: options.followRedirect ?? true,
  })
  if (requestBody?.length)
    phone.events.emit('ReactNativeBlobUtilProgress-upload', {
      taskId,
      written: String(requestBody.length),
    })

  const status = response.statusCode
  const upperCaseHeaders = Object.entries(response.headers).map(([name, value]) => [
    name.toUpperCase(),
    value,
  ])
  const losesHeaders = phone.faults.lostHeaderCount-- > 0
  if (!losesHeaders)
    phone.events.emit('ReactNativeBlobUtilState', {
      taskId,
      status,
      headers: Object.fromEntries(upperCaseHeaders),
    })

  const encodedBytes = await buffer(response)
  const bytes =
    phone.os === 'ios' && response.headers['content-encoding'] === 'gzip'
      ? gunzipSync(encodedBytes)
      : encodedBytes
  phone.events.emit('ReactNativeBlobUtilProgress', { taskId, written: String(bytes.length) })
  const info = phone.os === 'ios' ? { status } : undefined
  if (!options.path) return ['utf8', bytes.toString(), info]
  writeBytes(options.path, bytes)
  return ['path', options.path, info]
}

export const nativeBlobUtil = {
  getConstants: () => ({}),
  fetchBlobForm() {},
  enableProgressReport() {},
  enableUploadProgressReport() {},
  fetchBlob(options, taskId, method, url, headers, body, callback) {
    if (phone.faults.hasNullException) return void setImmediate(callback, null, null, null)
    runTask({ options, taskId, method, url, headers, body }).then(
      (result) => callback(null, ...result),
      (error) => callback(describeNativeError(error)),
    )
  },
  cancelRequest(taskId) {
    const isLost = phone.faults.lostCancelCount-- > 0
    if (!isLost) controllerByTaskId.get(taskId)?.abort()
  },
  exists: (path, callback) => callback(fs.existsSync(path), false),
  stat: (path, callback) =>
    fs.existsSync(path) ? callback(null, fs.statSync(path)) : callback('failed to stat path'),
  ls: async (path) => fs.readdirSync(path),
  unlink: (path, callback) => callback(fs.rmSync(path, { recursive: true })),
  mv: (source, destination, callback) =>
    callback(fs.existsSync(destination) ? 'exists' : fs.renameSync(source, destination)),
  hash: async (path) => hashFile(path),
  writeFile: async (path, _encoding, sourcePath) =>
    writeBytes(path, fs.readFileSync(sourcePath), 'a'),
  async slice(source, destination, start, end) {
    if (phone.faults.cannotSeek && source.startsWith('content://') && start > 0)
      throw new Error('Illegal seek')
    const bytes = fs.readFileSync(phone.pathByContentUri.get(source) ?? source)
    writeBytes(destination, bytes.subarray(start, phone.faults.slicesShort ? end - 1 : end))
  },
}
