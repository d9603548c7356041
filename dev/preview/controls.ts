// The control panel and the app are separate pages, so they share these values through localStorage.
import type { FakeBillingState } from '../fakes/fakeBilling';

const CONTROLS_KEY = 'previewControls';

export interface PreviewControls extends FakeBillingState {
  screenSize: string;
  network: 'online' | 'offline';
}

const DEFAULT_CONTROLS: PreviewControls = {
  screenSize: '390x844',
  network: 'online',
  plan: 'trial',
  storeBehavior: 'succeeds',
};

export function readControls(): PreviewControls {
  return { ...DEFAULT_CONTROLS, ...JSON.parse(localStorage.getItem(CONTROLS_KEY) ?? '{}') };
}

export function updateControls(changes: Partial<PreviewControls>): void {
  localStorage.setItem(CONTROLS_KEY, JSON.stringify({ ...readControls(), ...changes }));
}

/** Calls `listener` now, and after each change by the other page. Returns the unsubscriber. */
export function watchControls(listener: (controls: PreviewControls) => void): () => void {
  const notifyListener = (): void => listener(readControls());
  notifyListener();
  window.addEventListener('storage', notifyListener);
  return () => window.removeEventListener('storage', notifyListener);
}
