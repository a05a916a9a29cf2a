import { type CSSProperties, type ReactNode, useEffect, useRef, useState } from 'react';
import type { PreviewContext } from './createPreviewContext';
import { removeUrlParameter, URL_PARAMETERS } from './urlParameters';

const POLL_INTERVAL_MILLISECONDS = 500;

function buildParameterUrl(name: string, value: string): string {
  const parameters = new URLSearchParams(location.search);
  parameters.delete('scenario');
  parameters.set(name, value);
  return `?${parameters.toString()}`;
}

function describeDeviceState({ reminders, widget }: PreviewContext): string {
  const reminderLines = [...reminders.scheduled.values()]
    .sort((first, second) => first.fireAt - second.fireAt)
    .map(({ fireAt, title }) => `${new Date(fireAt).toLocaleString()}  ${title}`);
  return [
    `Scheduled reminders (${reminderLines.length})`,
    ...reminderLines,
    '\nWidget snapshot',
    JSON.stringify(widget.snapshot, null, 2),
  ].join('\n');
}

/** Shows the app in a phone-sized iframe, so that its window dimensions are a phone's. */
export function PreviewFrame(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [appUrl] = useState(location.href);
  const [deviceState, setDeviceState] = useState('');

  useEffect(() => {
    removeUrlParameter('scenario');
    const timer = setInterval(() => {
      const context = frameRef.current?.contentWindow?.previewContext;
      setDeviceState(context ? describeDeviceState(context) : '');
    }, POLL_INTERVAL_MILLISECONDS);
    return () => clearInterval(timer);
  }, []);

  return (
    <div style={styles.page}>
      <iframe ref={frameRef} title="Rootkin" src={appUrl} style={styles.phone} />
      <aside style={styles.panel}>
        <h2>Rootkin preview</h2>
        {Object.entries(URL_PARAMETERS).map(([name, values]) => (
          <p key={name}>
            <b>{name}</b>
            {values.map((value) => (
              <a key={value} href={buildParameterUrl(name, value)} style={styles.link}>
                {value}
              </a>
            ))}
          </p>
        ))}
        <p>A scenario replaces the stored data.</p>
        <pre>{deviceState}</pre>
      </aside>
    </div>
  );
}

const styles = {
  page: {
    display: 'flex',
    flex: 1,
    justifyContent: 'center',
    alignItems: 'safe center',
    gap: 32,
    padding: 16,
    overflow: 'auto',
    background: '#DFE5E2',
    font: '14px Roboto, system-ui',
  },
  phone: { flex: 'none', width: 390, height: 844, border: '5px solid #111', borderRadius: 32 },
  panel: { width: 440, maxHeight: 844, overflow: 'auto' },
  link: { display: 'inline-block', marginLeft: 10 },
} satisfies Record<string, CSSProperties>;
