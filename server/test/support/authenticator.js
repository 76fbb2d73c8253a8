// A passkey held in software: answers WebAuthn's two ceremonies as a browser would.
import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const PRESENT_AND_VERIFIED = 0x05;
const HOLDS_A_KEY = 0x40;

const text = (bytes) => Buffer.from(bytes).toString('base64url');
const bytesOf = (base64url) => new Uint8Array(Buffer.from(base64url, 'base64url'));
const sha256 = (data) => hash('sha256', data, 'buffer');

export function softwarePasskey(origin) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = randomBytes(16);
  const clientData = (type, { challenge }) => Buffer.from(JSON.stringify({ type, challenge, origin }));
  const header = (flags) => Buffer.from([...sha256(new URL(origin).hostname), flags, 0, 0, 0, 0]);
  const answer = (response) => ({ id: text(id), rawId: text(id), type: 'public-key', response });

  function create(options) {
    const { x, y } = publicKey.export({ format: 'jwk' });
    // COSE's numbers for an ES256 key on the P-256 curve.
    const key = new Map().set(1, 2).set(3, -7).set(-1, 1).set(-2, bytesOf(x)).set(-3, bytesOf(y));
    const authData = new Uint8Array([
      ...header(PRESENT_AND_VERIFIED | HOLDS_A_KEY),
      ...new Uint8Array(16),
      ...[0, id.length],
      ...id,
      ...isoCBOR.encode(key),
    ]);
    const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
    return answer({
      clientDataJSON: text(clientData('webauthn.create', options)),
      attestationObject: text(isoCBOR.encode(attestation)),
    });
  }

  function get(options) {
    const [data, authData] = [clientData('webauthn.get', options), header(PRESENT_AND_VERIFIED)];
    return answer({
      clientDataJSON: text(data),
      authenticatorData: text(authData),
      signature: text(sign('sha256', Buffer.concat([authData, sha256(data)]), privateKey)),
    });
  }

  return { create, get };
}
