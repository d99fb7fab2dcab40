import {createServices} from '../services/services';
import {startRuntime, type Runtime} from './runtime';

let runtime: Promise<Runtime> | undefined;

/** One for the whole process, whether a screen or a background task asks first. */
export const sharedRuntime = () => (runtime ??= startRuntime(createServices()));
