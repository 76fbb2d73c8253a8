// Socket errors; PostgreSQL's connection, rollback, resource and shutdown classes, its idle time-out and a
// standby's refusal to write; and a locked or full SQLite file. Trying again later may cure any of them.
const OUTAGE_CODE =
  /^(ECONN|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|08|40|53|57P|25P03|25006|SQLITE_(BUSY|FULL|IOERR))/;
// The pg driver gives these no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying|Query read timeout|Client .* is not queryable)/;

// PostgreSQL's disk_full. SQLite reports a quota or a limit on file size only as a write that failed.
const FULL_CODE = /^(53100|SQLITE_(FULL|IOERR_(WRITE|SHMSIZE))|ENOSPC|EDQUOT|EFBIG)$/;

export const isStorageFull = (error) => FULL_CODE.test(error.code);

export const isOutage = (error) => OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message);
