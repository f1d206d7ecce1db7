import { configureGlobal } from 'fast-check';

// Every run tries the same cases. Set SEED to try others.
configureGlobal({ seed: Number(process.env.SEED ?? 2027) });
