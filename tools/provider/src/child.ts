// The process that spawnProvider starts.
import { addressesOf } from './addresses';
import { startProvider } from './startProvider';

process.on('disconnect', () => process.exit());

void startProvider(JSON.parse(process.argv[2] ?? '{}')).then(provider =>
  process.send?.(addressesOf(provider.url, provider)),
);
