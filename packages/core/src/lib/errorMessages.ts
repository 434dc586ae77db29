export type ErrorText = { message: string; hint?: string }

/** The closed list of error codes, each with the text that users see and its default hint. */
export const ERROR_MESSAGES = {
  credentials_rejected: {
    message: 'Credentials rejected',
    hint: 'Check the access key ID and the secret key.',
  },
  access_denied: {
    message: 'Access denied',
    hint: 'Check what this key is allowed to do in your provider’s console.',
  },
  bucket_not_found: { message: 'Bucket not found' },
  file_not_found: { message: 'File not found' },
  name_taken: { message: 'Name taken' },
  bucket_not_empty: { message: 'Bucket not empty' },
  acl_unsupported: { message: 'Provider does not support ACLs here' },
  clock_skew: { message: 'Check device time', hint: 'Its clock is too far from the server’s.' },
  wrong_region: { message: 'Wrong region', hint: 'Check the region of this endpoint.' },
  redirected: {
    message: 'Endpoint redirected the request',
    hint: 'Check the endpoint URL and region.',
  },
  file_archived: {
    message: 'File is archived',
    hint: 'Restore it in your provider’s console, then try again.',
  },
  file_changed: { message: 'File changed during the transfer', hint: 'Try again.' },
  range_not_satisfiable: { message: 'File is shorter than expected', hint: 'Try again.' },
  upload_not_found: { message: 'Server ended the upload early', hint: 'Upload the file again.' },
  upload_corrupted: {
    message: 'Upload was damaged on the way',
    hint: 'The server did not keep it. Try again.',
  },
  name_rejected: {
    message: 'Server does not accept this name',
    hint: 'Try a shorter name with plain letters and digits.',
  },
  request_too_large: {
    message: 'Upload is too large for the server',
    hint: 'If a proxy is in front of it, raise its body size limit above 8 MB.',
  },
  storage_full: {
    message: 'Server has no room left',
    hint: 'Free some space there, or raise your quota.',
  },
  rate_limited: { message: 'Server is busy', hint: 'Wait a moment and try again.' },
  gateway_error: {
    message: 'A proxy could not reach the server',
    hint: 'Check that the storage server behind it is running.',
  },
  server_error: { message: 'Server had a problem', hint: 'Try again later.' },
  request_rejected: { message: 'Server refused the request' },
  not_s3: {
    message: 'Endpoint did not answer as an S3 server',
    hint: 'Check that the URL is the S3 API address, not a console or sign-in page.',
  },
  incomplete_response: { message: 'Reply was cut off or damaged', hint: 'Try again.' },
  response_too_large: {
    message: 'Reply is too large',
    hint: 'Noria reads replies of up to 8 MB. Check that the URL is the S3 API address.',
  },
  timeout: { message: 'Endpoint did not respond' },
  no_connection: { message: 'No connection' },
  connection_failed: {
    message: 'Connection failed',
    hint: 'Check the URL, that the server is running, and that this device trusts its certificate.',
  },
  untrusted_certificate: {
    message: 'Certificate not trusted',
    hint: 'Install your CA on this device, or give the server a valid certificate for this host.',
  },
  invalid_input: { message: 'Invalid input' },
  invalid_bucket_name: { message: 'Invalid bucket name' },
  invalid_key: { message: 'Invalid key' },
  file_too_large: { message: 'File is too large', hint: 'Noria uploads files of up to 5 GB.' },
  file_unreadable: {
    message: 'File could not be read',
    hint: 'Choose it again. Folders cannot be uploaded.',
  },
  disk_full: {
    message: 'Not enough space on this device',
    hint: 'Free some space and try again.',
  },
  endpoint_not_found: { message: 'Endpoint no longer exists' },
  secret_missing: {
    message: 'Secret key is missing',
    hint: 'Open the endpoint in Noria and enter it again.',
  },
  secret_locked: { message: 'Secret key is locked', hint: 'Unlock the phone and try again.' },
  record_unreadable: {
    message: 'Saved data could not be read',
    hint: 'Nothing was erased. Try again, or update Noria.',
  },
  record_write_failed: {
    message: 'Could not save',
    hint: 'Check that this device has free space, and try again.',
  },
  cancelled: { message: 'Cancelled' },
  deadline_exceeded: { message: 'Too large to finish in a shortcut', hint: 'Use the app.' },
  unexpected: { message: 'Something went wrong', hint: 'Try again.' },
} satisfies Record<string, ErrorText>

export type ErrorCode = keyof typeof ERROR_MESSAGES
