export const ACTIONS = '/actions';
export const NEW_ACTION = '/actions/new';

export const actionHref = (id: string): string => `/actions?id=${id}`;
export const completionHref = (id: string): string => `/actions/${id}/complete`;
export const photoHref = (key: string): string => `/actions/files/${key}`;
