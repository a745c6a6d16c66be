import type { Readable } from 'node:stream';
import type { Config } from '../config';
import type { MediaStore } from './storeTypes';

/** Ours is the only folder of the bucket that is listed or changed. */
const PREFIX = 'media/';
/** An upload holds this many parts of 5 MB in memory. */
const PARTS_AT_ONCE = 2;

export async function openS3Store(config: Config): Promise<MediaStore> {
  const [s3, { Upload }] = await Promise.all([import('@aws-sdk/client-s3'), import('@aws-sdk/lib-storage')]);
  const client = new s3.S3Client({
    region: config.S3_REGION,
    endpoint: config.S3_ENDPOINT,
    // Self-hosted stores have no DNS name for each bucket, and many lack Amazon's newer checksums.
    forcePathStyle: Boolean(config.S3_ENDPOINT),
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    credentials: { accessKeyId: config.S3_ACCESS_KEY_ID!, secretAccessKey: config.S3_SECRET_ACCESS_KEY! },
    // A paused video holds its socket, so the default of 50 would let a few viewers starve the rest.
    requestHandler: {
      connectionTimeout: 5_000,
      socketTimeout: 120_000,
      httpAgent: { maxSockets: 1000 },
      httpsAgent: { maxSockets: 1000 },
    },
  });
  const object = (key: string): { Bucket: string; Key: string } => ({ Bucket: config.S3_BUCKET!, Key: PREFIX + key });

  return {
    async *list() {
      for await (const page of s3.paginateListObjectsV2({ client }, { Bucket: config.S3_BUCKET, Prefix: PREFIX })) {
        for (const { Key } of page.Contents ?? []) if (Key !== PREFIX) yield Key!.slice(PREFIX.length);
      }
    },
    async read(key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      try {
        return (await client.send(new s3.GetObjectCommand({ ...object(key), Range }))).Body as Readable;
      } catch (error) {
        if (error instanceof s3.NoSuchKey) return null;
        throw error;
      }
    },
    async write(key, content) {
      await new Upload({ client, params: { ...object(key), Body: content }, queueSize: PARTS_AT_ONCE }).done();
    },
    async remove(key) {
      await client.send(new s3.DeleteObjectCommand(object(key)));
    },
    close: () => client.destroy(),
  };
}
