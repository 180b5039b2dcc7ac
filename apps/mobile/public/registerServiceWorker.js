navigator.serviceWorker?.register('/app/sw.js');
