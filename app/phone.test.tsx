import { basename } from 'node:path';
import { sourceFiles } from '@/testing/source-files';

// Jest loads React Native and the whole app anew for each test file, so the phone's tests share this one.
for (const path of sourceFiles('.phone.tsx'))
  describe(basename(path, '.phone.tsx'), () => void jest.requireActual(path));
