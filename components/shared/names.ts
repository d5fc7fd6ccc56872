import { createContext, use } from 'react';
import type { NameOf } from './wording';

export const Names = createContext<NameOf>(String);

export const useNameOf = (): NameOf => use(Names);
