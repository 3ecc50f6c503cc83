export { issueLink, linkOwner, revokeLinks } from './links';
export { changeLoginEmail, createLogin } from './logins';
export { provePassword } from './own-account';
export { hashNewPassword } from './passwords';
export { recoverManager } from './recover';
export { describeSecondFactor } from './second-factor';
export { handOverSession, startSession } from './sessions';
