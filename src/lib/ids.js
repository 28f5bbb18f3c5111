import { nanoid } from '@reduxjs/toolkit';

/** Safe in a file name, and sorts by age. */
export const newId = () => `${Date.now().toString(36)}-${nanoid(6)}`;
