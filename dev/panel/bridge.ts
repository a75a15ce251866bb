import { portsAroundApp, urlOf } from '../ports';

const panelOrigin = urlOf(portsAroundApp(Number(location.port)).panel);

/** Hears the panel around the app's frame, or a browser test in the app's own page. */
export function onPanelMessage<Payload>(topic: string, handle: (payload: Payload) => void) {
  addEventListener(
    'message',
    ({ origin, data }: MessageEvent<{ topic?: string; payload: Payload }>) => {
      if ([panelOrigin, location.origin].includes(origin) && data?.topic === topic)
        handle(data.payload);
    },
  );
}

export function tellPanel(topic: string, payload: unknown) {
  if (parent !== window) parent.postMessage({ topic, payload }, panelOrigin);
}
