// Stands in for an import that never yields to the event loop.
for (;;);
