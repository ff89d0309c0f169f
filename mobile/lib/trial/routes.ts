import type { Route, TrialHandlers } from "./handler";

export const TRIAL_HANDLERS: TrialHandlers = {};

/** Operations that need a server. They answer `trial_disabled`, and the app offers sign-in. */
export const DISABLED_ROUTES: Route[] = [];
