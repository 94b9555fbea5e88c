import type { CSSProperties } from 'react';
import { useStore } from 'zustand';
import { COLORS } from '../src/config/theme';
import { FAULT_NAMES, faultStore, type FaultName } from './faults';

const LANGUAGE_LABELS = { ko: '한국어', en: 'English' };
const FAULT_LABELS: Record<FaultName, string> = {
  offline: 'Offline',
  slow: 'Slow link',
  corrupt: 'Corrupt packs',
  lowStorage: 'Low storage',
};

function getLanguageUrl(language: string): string {
  const parameters = new URLSearchParams(window.location.search);
  parameters.set('lang', language);
  return `?${parameters}`;
}

/** The preview's language links and fault switches. */
export function DevControls() {
  const faults = useStore(faultStore);

  return (
    <aside aria-label="Preview controls" style={panelStyle}>
      {Object.entries(LANGUAGE_LABELS).map(([language, label]) => (
        <a key={language} href={getLanguageUrl(language)} style={linkStyle}>
          {label}
        </a>
      ))}
      {FAULT_NAMES.map(name => (
        <label key={name}>
          <input
            type="checkbox"
            checked={faults[name]}
            onChange={event => faultStore.setState({ [name]: event.target.checked })}
          />{' '}
          {FAULT_LABELS[name]}
        </label>
      ))}
    </aside>
  );
}

const panelStyle: CSSProperties = {
  display: 'flex',
  flexWrap: 'wrap',
  justifyContent: 'center',
  gap: '4px 16px',
  padding: '8px 12px',
  background: COLORS.text,
  color: COLORS.textInverse,
  font: '13px/20px system-ui, sans-serif',
};

const linkStyle: CSSProperties = { color: COLORS.highlight };
