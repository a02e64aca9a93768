import { endpoint } from './endpoint';
import { done } from './schemas';

export const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Answers 200 while the server can do its work',
  access: 'public',
  response: done,
});
