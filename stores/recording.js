import { create } from 'zustand';

/** A form cannot be submitted while a voice note is being recorded, which would lose the note. */
export const useRecording = create(() => ({ isRecording: false }));
