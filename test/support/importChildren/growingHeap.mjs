// Stands in for an import that keeps 800 MB, which is above the limit of its heap.
Array.from({ length: 1000 }, () => Array(100_000).fill(0));
