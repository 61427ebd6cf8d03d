import { getProfileSource } from '../helpers/account';
import useDocument from './useDocument';

/** Returns the public profile of `userId`, or undefined while it loads. */
export default function useProfile(userId) {
    return useDocument(userId && getProfileSource(userId)).data;
}
