import type { AudioRoute, AudioRoutes } from '@/services/calls/callState';

const EXTERNAL_ROUTES: AudioRoute[] = ['headset', 'bluetooth'];

export const DEFAULT_AUDIO_ROUTES: AudioRoutes = {
  current: 'earpiece',
  available: ['earpiece', 'speaker'],
};

/** Holds the routes that the operating system last reported. */
export class AudioRouteTracker {
  routes = DEFAULT_AUDIO_ROUTES;
  private lastExternalRoute: AudioRoute = 'headset';

  update(routes: AudioRoutes): void {
    this.routes = routes;
    if (EXTERNAL_ROUTES.includes(routes.current)) this.lastExternalRoute = routes.current;
  }

  /** Returns a connected headset, the last used one first, else the earpiece. */
  getRouteAfterSpeaker(): AudioRoute {
    const candidates = [this.lastExternalRoute, ...EXTERNAL_ROUTES];
    return candidates.find((route) => this.routes.available.includes(route)) ?? 'earpiece';
  }
}
