export const trackPath = (trackId: string, page = '') => `/tracks/${trackId}${page && `/${page}`}`;
