import { registerRootComponent } from 'expo';
import { z } from 'zod';
import { App } from './src/App';

// Otherwise zod tries to compile its schemas, which the content security policy forbids.
z.config({ jitless: true });

registerRootComponent(App);
