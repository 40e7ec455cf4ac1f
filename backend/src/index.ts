export { StartError } from './errors';
export { serve } from './serve';
