import { text } from '../responses/common.js';

const setting = text.nullable();

export default [
  {
    method: 'get',
    path: '/operator',
    summary:
      'Who runs this server, their support address, and their own privacy policy and terms. Null where not set',
    access: 'anyone',
    response: { name: setting, supportEmail: setting, privacyUrl: setting, termsUrl: setting },
    handle: ({ config }) => config.operator,
  },
];
