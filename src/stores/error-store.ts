import { makeAutoObservable, observableRef } from 'mobx';

import type { ReadError } from '@/storage/read-error';

type ErrorCode = ReadError | 'writeFailed' | 'draftWriteFailed';

/** Errors of the other stores that the user has not been shown yet. */
export class ErrorStore {
  pendingCodes: ErrorCode[] = [];

  constructor() {
    makeAutoObservable(this, { pendingCodes: observableRef });
  }

  reportError(code: ErrorCode): void {
    if (!this.pendingCodes.includes(code)) this.pendingCodes = [...this.pendingCodes, code];
  }

  /** Returns the pending codes and clears them. */
  takePendingCodes(): ErrorCode[] {
    const codes = this.pendingCodes;
    this.pendingCodes = [];
    return codes;
  }
}
