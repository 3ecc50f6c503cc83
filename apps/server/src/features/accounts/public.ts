export { issueLink, linkOwner, revokeLinks } from './links';
export { changeLoginEmail, createLogin } from './logins';
export { hashNewPassword } from './passwords';
export { handOverSession, startSession } from './sessions';
