import { z } from 'zod';

// A browser lacks nothing, but the page's security policy forbids the eval that zod would try.
z.config({ jitless: true });
