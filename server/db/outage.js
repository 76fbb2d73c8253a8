// Socket errors, PostgreSQL's connection, resource and shutdown classes, and a locked or full SQLite file.
const OUTAGE_CODE =
  /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|08|53|57P|SQLITE_(BUSY|FULL|IOERR))/;
// The pg driver gives these no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying|Client has encountered a connection)/;

export const isOutage = (error) => OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message);
