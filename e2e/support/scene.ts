import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Faults } from '../../dev/faults';

type Scene = {
  /** The route to open; `/` by default. */
  path?: string;
  /** Stored values by key. A string is stored as it is, any other value as JSON. */
  records?: Record<string, unknown>;
  faults?: Faults;
  /** A dense scene is checked on every device in every language. */
  isDense?: boolean;
  runSteps?: (page: Page, t: TFunction) => Promise<unknown>;
  /** An element that only this state shows. The scene fails unless it is visible. */
  locateState: (page: Page, t: TFunction) => Locator;
};

export type Scenes = Record<string, Scene>;
