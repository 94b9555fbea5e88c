import { useStore } from 'zustand';
import type { DocumentName, Documents } from '../types/records';
import { useAppContext } from './useAppContext';

/** Returns one stored document and renders again only when that document changes. */
export function useDocument<Name extends DocumentName>(name: Name): Documents[Name] {
  return useStore(useAppContext().store, state => state.documents[name]);
}
