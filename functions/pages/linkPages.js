const { idSchema } = require('../domain/fieldSchemas');
const { formatInviteCode, inviteCodeSchema } = require('../domain/inviteCode');
const { getEffectiveStatus } = require('../domain/taskStates');
const { getRecord, getRef } = require('../runtime/database');
const { getNow } = require('../runtime/time');
const { translateKey } = require('../runtime/translate');
const { getPageLanguage, sendPage } = require('./sendPage');

function getPageText(request, pageKey, values) {
    const language = getPageLanguage(request);
    return {
        title: translateKey(language, `pages:${pageKey}.title`, values),
        summary: translateKey(language, `pages:${pageKey}.summary`, values),
    };
}

function sendHomePage(request, response) {
    sendPage(request, response, { ...getPageText(request, 'home'), appPath: '' });
}

function sendNotFoundPage(request, response) {
    sendPage(request, response.status(404), { ...getPageText(request, 'notFound'), appPath: '' });
}

async function sendTaskPage(request, response) {
    const { data: taskId } = idSchema.safeParse(request.params.taskId);
    const task = taskId && (await getRecord(getRef('tasks', taskId)));
    response.set('X-Robots-Tag', 'noindex');
    if (!task || getEffectiveStatus(task, getNow()) !== 'open') {
        sendPage(request, response.status(404), {
            ...getPageText(request, 'closedTask'),
            appPath: 'browse',
        });
        return;
    }
    const text = getPageText(request, 'task', {
        context: task.mode,
        title: task.title,
        amount: task.budgetPaise,
        area: task.areaNames?.[getPageLanguage(request)] ?? task.areaNames?.en,
    });
    sendPage(request, response, { ...text, appPath: `task/${taskId}` });
}

function sendInvitePage(request, response) {
    const { data: code } = inviteCodeSchema.safeParse(request.params.code);
    if (!code) {
        sendNotFoundPage(request, response);
        return;
    }
    const text = getPageText(request, 'invite', { code: formatInviteCode(code) });
    sendPage(request, response, { ...text, appPath: `invite/${code}` });
}

module.exports = { sendHomePage, sendInvitePage, sendNotFoundPage, sendTaskPage };
