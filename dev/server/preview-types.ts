export type PreviewConfig = { apiUrl: string };

type ReceivedCode = { email: string; code: string };

export type ReceivedPush = { deviceToken: string; title: string; body: string; routingData: unknown };

/** What the development server has sent, newest first. */
export type Inbox = { codes: ReceivedCode[]; pushes: ReceivedPush[] };
