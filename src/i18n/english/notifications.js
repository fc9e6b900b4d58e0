export default { roundNotification: '{{question}} ({{day}})' }
