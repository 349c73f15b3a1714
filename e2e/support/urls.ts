import { loadEnvironment } from '../../scripts/environment';

loadEnvironment();

export const API_URL = `http://localhost:${process.env.E2E_API_PORT || 8100}`;
export const PREVIEW_URL = `http://localhost:${process.env.E2E_PREVIEW_PORT || 8181}`;
