navigator.serviceWorker?.register('/app/sw.js', { scope: '/app' });
