// Loaded into a server under test, and into its database's thread, to stand in for a disk with no room.
const fs = require('node:fs');
const { syncBuiltinESMExports } = require('node:module');

const { NO_ROOM_WHILE = '', FAIL_WRITES_WHILE = '' } = process.env;
const { statfs } = fs.promises;
const { writeSync } = fs;

fs.promises.statfs = async (path) => ({ ...(await statfs(path)), ...(fs.existsSync(NO_ROOM_WHILE) && { bavail: 0 }) });

fs.writeSync = (file, ...rest) => {
  if (!fs.existsSync(FAIL_WRITES_WHILE) || !fs.fstatSync(file).isFile()) return writeSync(file, ...rest);
  // Half of it fits, which leaves a torn page.
  const [bytes, offset, length, position] = rest;
  writeSync(file, bytes, offset, Math.floor(length / 2), position);
  throw Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' });
};

syncBuiltinESMExports();
