import { createId } from './database';
import { shareTextFile } from './sharing';

function toIcsTime(timeMs) {
    return new Date(timeMs).toISOString().replace(/[-:]|\.\d+/g, '');
}

function escapeIcsText(text) {
    return text.replace(/[\\;,]/g, '\\$&');
}

export function addCalendarEvent({ title, location, startMs, endMs }) {
    const lines = [
        'BEGIN:VCALENDAR',
        'VERSION:2.0',
        'PRODID:-//Sameep//EN',
        'BEGIN:VEVENT',
        `UID:${createId()}`,
        `DTSTAMP:${toIcsTime(Date.now())}`,
        `DTSTART:${toIcsTime(startMs)}`,
        `DTEND:${toIcsTime(endMs)}`,
        `SUMMARY:${escapeIcsText(title)}`,
        `LOCATION:${escapeIcsText(location)}`,
        'END:VEVENT',
        'END:VCALENDAR',
    ];
    return shareTextFile({
        fileName: 'sameep-job.ics',
        mimeType: 'text/calendar',
        text: lines.join('\r\n'),
    });
}
