import helmet from 'helmet';

const isHttps = ({ publicUrl }) => Boolean(publicUrl?.startsWith('https:'));

/** An answer from the API is data: it may load nothing, and no other site may frame or embed it. */
export const apiHeaders = (config) => [
  helmet.contentSecurityPolicy({
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  }),
  helmet.crossOriginResourcePolicy(),
  helmet.xContentTypeOptions(),
  ...(isHttps(config) ? [helmet.strictTransportSecurity()] : []),
];

// Scripts come only from this server. React Native for Web writes its styles inline,
// and the label reader compiles WebAssembly.
export const pageHeaders = (config) =>
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: isHttps(config),
  });
