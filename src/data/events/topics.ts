/** Mirrors `EventTopic` in server/firnline/events/publisher.py: OpenAPI omits WebSockets. */
export const EVENT_TOPICS = ['days', 'plannedRoutes', 'profile', 'friends', 'entitlement'] as const;
export type EventTopic = (typeof EVENT_TOPICS)[number];
