export { AccountLayout as default } from '@features/shell/AccountLayout';

// A link to any screen opens it above the tabs.
export const unstable_settings = { anchor: '(tabs)' };
