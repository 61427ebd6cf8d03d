const express = require('express');
const { sendAndroidAssociation, sendAppleAssociation } = require('./appLinks');
const { sendHomePage, sendInvitePage, sendNotFoundPage, sendTaskPage } = require('./linkPages');

const pagesApp = express();
pagesApp.disable('x-powered-by');
pagesApp.get('/', sendHomePage);
pagesApp.get('/task/:taskId', sendTaskPage);
pagesApp.get('/invite/:code', sendInvitePage);
pagesApp.get('/.well-known/assetlinks.json', sendAndroidAssociation);
pagesApp.get('/.well-known/apple-app-site-association', sendAppleAssociation);
pagesApp.use(sendNotFoundPage);

module.exports = { pagesApp };
