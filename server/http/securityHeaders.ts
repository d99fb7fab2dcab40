import type {FastifyHelmetOptions} from '@fastify/helmet';

const otherSites = ['https:', 'http:'];

/** Scripts come from this server alone. Pictures, PDFs and the town's website may be anywhere. */
export const securityHeaders: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // pdf.js decodes some pictures in WebAssembly.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      // react-native-web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:', ...otherSites],
      fontSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:', ...otherSites],
      // A link on the town's website may reach the phone and mail apps, and no others.
      frameSrc: ["'self'", 'blob:', 'tel:', 'mailto:', ...otherSites],
      workerSrc: ["'self'", 'blob:'],
      objectSrc: ["'none'"],
      baseUri: ["'self'"],
      formAction: ["'self'"],
      frameAncestors: ["'self'"],
    },
  },
  // Shared links show this server's pictures on other sites.
  crossOriginResourcePolicy: {policy: 'cross-origin'},
  // A town's other subdomains are not this server's to decide for.
  strictTransportSecurity: {includeSubDomains: false},
};
