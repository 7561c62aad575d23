import { generate } from 'selfsigned';

const IP_ADDRESS_NAME_TYPE = 7;

/** A self-signed certificate for 127.0.0.1 and its key, in PEM. */
export async function createLoopbackCertificate(): Promise<{
  cert: string;
  key: string;
}> {
  const { cert, private: key } = await generate(
    [{ name: 'commonName', value: '127.0.0.1' }],
    {
      keyType: 'ec',
      algorithm: 'sha256',
      extensions: [
        {
          name: 'subjectAltName',
          altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }],
        },
      ],
    },
  );
  return { cert, key };
}
