from tossup.chat import events, schemas, socket_handlers
from tossup.chat.presence import expire_presences
from tossup.chat.router import router
from tossup.core.feature import ClientEvent, Feature

feature = Feature(
    routers=[router],
    client_events=[
        ClientEvent("message:send", schemas.MessageSend, socket_handlers.send_message),
        ClientEvent("message:delete", schemas.MessageDelete, socket_handlers.delete_message),
        ClientEvent("reaction:set", schemas.ReactionSet, socket_handlers.set_reaction),
        ClientEvent("typing", schemas.TypingSend, socket_handlers.announce_typing),
        ClientEvent("presence:ping", schemas.PresencePing, socket_handlers.record_presence),
    ],
    server_events=[
        events.MESSAGE_NEW,
        events.MESSAGE_DELETED,
        events.MESSAGE_RESTORED,
        events.REACTION_CHANGED,
        events.CONVERSATION_CHANGED,
        events.CONVERSATION_READ,
        events.TYPING,
        events.PRESENCE_CHANGED,
    ],
    connect_hooks=[socket_handlers.record_presence],
    minute_jobs=[expire_presences],
)
