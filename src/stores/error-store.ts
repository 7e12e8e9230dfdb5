import { makeAutoObservable, observableRef } from 'mobx';

export type ErrorCode = 'writeFailed' | 'draftWriteFailed' | 'invalidDraft' | 'invalidSituations';

/** Errors of the other stores that the user has not been shown yet. */
export class ErrorStore {
  pendingCodes: ErrorCode[] = [];

  constructor() {
    makeAutoObservable(this, { pendingCodes: observableRef });
  }

  reportError(code: ErrorCode): void {
    this.pendingCodes = [...this.pendingCodes, code];
  }

  /** Returns the pending codes and clears them. */
  takePendingCodes(): ErrorCode[] {
    const codes = this.pendingCodes;
    this.pendingCodes = [];
    return codes;
  }
}
