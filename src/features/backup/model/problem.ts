import {UnreadableData} from '../../../entities/stored-data';
import {LIMITS} from '../../../entities/voucher';
import {UnreadableZip} from '../../../shared/device';
import type {Dictionary} from '../../../shared/i18n';
import {failureOf} from '../../../shared/lib';

export class RefusedFile extends Error {
  constructor(readonly reason: keyof Dictionary['backup']['problems']) {
    super(`Refused file: ${reason}`);
  }
}

export class OverVoucherLimit extends Error {
  constructor(readonly total: number) {
    super(`${total} vouchers are too many`);
  }
}

export class NoRoom extends Error {
  constructor(readonly missingBytes: number) {
    super(`${missingBytes} more bytes are needed`);
  }
}

/** Why an export or import failed, in the user's words. */
export function causeOf(error: unknown, {backup, common}: Dictionary): string {
  if (error instanceof OverVoucherLimit) return backup.tooMany(error.total, LIMITS.vouchers);
  if (error instanceof NoRoom) return backup.noRoom(Math.ceil(error.missingBytes / 1e6));
  const hasReason =
    error instanceof RefusedFile ||
    error instanceof UnreadableZip ||
    error instanceof UnreadableData;
  return hasReason ? backup.problems[error.reason] : common.cause(failureOf(error));
}
