import { signRequest } from '@noria/core/s3/request'
import { createAwsClient } from '@noria/dev/node/awsClient'
import { nodeCrypto } from '@noria/dev/node/crypto'
import { startServer } from '@noria/dev/s3-servers/startServer'
import { GUEST_LOGIN } from '@noria/dev/testLogins'
import { sendPlainRequest } from '../../support/plainRequest'
import { expect, test } from '../support/fixtures'

let runningServer

async function startEndpoint(serverName) {
  runningServer = await startServer(serverName)
  return runningServer.endpoint
}

test.afterEach(() => runningServer?.stop())

/** Lets Ceph's guest user into `bucket`, and denies it ListBuckets. */
async function limitGuestToBucket(owner, bucket) {
  const buildPolicy = (statement) =>
    JSON.stringify({ Version: '2012-10-17', Statement: [statement] })
  await createAwsClient(owner).putBucketPolicy({
    Bucket: bucket,
    Policy: buildPolicy({
      Effect: 'Allow',
      Principal: { AWS: ['arn:aws:iam:::user/guest'] },
      Action: 's3:*',
      Resource: [`arn:aws:s3:::${bucket}`, `arn:aws:s3:::${bucket}/*`],
    }),
  })
  const body = String(
    new URLSearchParams({
      Action: 'PutUserPolicy',
      UserName: 'guest',
      PolicyName: 'limited',
      PolicyDocument: buildPolicy({ Effect: 'Deny', Action: 's3:ListAllMyBuckets', Resource: '*' }),
    }),
  )
  const headers = { 'content-type': 'application/x-www-form-urlencoded' }
  const request = signRequest({ method: 'POST', headers, body }, owner, nodeCrypto)
  expect((await sendPlainRequest(request.url, { ...request, body })).status).toBe(200)
}

test('a key that cannot list buckets is added, tests ok, browses its bucket and uploads a backup', async ({
  app,
}) => {
  const owner = await startEndpoint('ceph')
  await createAwsClient(owner).createBucket({ Bucket: 'backups' })
  await limitGuestToBucket(owner, 'backups')

  await app.tap('Add endpoint')
  await app.fillEndpoint({ ...owner, ...GUEST_LOGIN })
  await app.tap('Test Connection')
  await expect(app.getText('This key may not list buckets')).toBeVisible()
  await app.getField('Bucket name').fill('backups')
  await app.tap('Test Connection')
  await expect(app.getText('Opened backups')).toBeVisible()
  await app.tap('Save')
  await app.openBucket('backups')
  await app.uploadFiles({ 'backup.zip': 'content' })
  await expect(app.getButton('backup.zip')).toBeVisible()
})

test('the Editor corrects a wrong region in one tap', async ({ app }) => {
  await app.tap('Add endpoint')
  await app.fillEndpoint({ ...(await startEndpoint('garage')), region: 'us-east-1' })
  await app.tap('Test Connection')
  await app.tap('Use garage')
  await expect(app.getText('ok')).toBeVisible()
})

test('the Browser offers a copy of an endpoint in the right region, and keeps the original', async ({
  app,
}) => {
  await app.seedEndpoint({ ...(await startEndpoint('garage')), region: 'us-east-1' })
  await app.openTab('Browser')
  await app.tap('Copy endpoint for garage')
  await expect(app.getText('No buckets yet')).toBeVisible()
  await app.openTab('Endpoints')
  await expect(app.getButton('Home server')).toContainText('us-east-1')
})

test('the screens cannot make SeaweedFS lose a file', async ({ app }) => {
  const endpointId = await app.seedEndpoint(await startEndpoint('seaweedfs'))
  await app.runShortcut(endpointId, 'createBucket', { bucket: 'vault' })
  await app.seedFile(endpointId, 'vault', 'n.txt', 'top')
  await app.seedFile(endpointId, 'vault', 'd/n.txt', 'nested')
  await app.openTab('Browser')
  await app.deleteRow('vault', 'Delete bucket')
  await expect(app.getText('Bucket not empty')).toBeVisible()
  await app.tapInSheet('Close')
  await app.tap('vault')
  await app.tap('d')
  await expect(app.getText('1 item')).toBeVisible()
  await app.chooseRowAction('n.txt', 'Change ACL')
  await app.confirmChoice('private')
  await expect(app.getText('Provider does not support ACLs here')).toBeVisible()
  await app.tapInSheet('Close')
  await app.tap('Back')
  expect(String((await app.downloadFile('n.txt')).bytes)).toBe('top')
})
