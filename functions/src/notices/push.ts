export type PushSender = object;

export const noticePush: PushSender = {};
