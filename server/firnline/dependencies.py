"""Request dependencies that every domain uses."""

from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from typing import Annotated, TypeVar, TypeVarTuple

from anyio import Semaphore
from fastapi import Depends
from fastapi.concurrency import contextmanager_in_threadpool, run_in_threadpool
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session, sessionmaker

from firnline.database import CONNECTION_POOL_SIZE
from firnline.services import Services
from firnline.settings import Settings

Result = TypeVar("Result")
Arguments = TypeVarTuple("Arguments")


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    services: Services
    session_factory: sessionmaker[Session]
    # Requests wait for a connection here, on the event loop. Waiting in worker threads would
    # exhaust the thread pool and deadlock the requests that already hold a connection.
    connection_semaphore: Semaphore = field(default_factory=lambda: Semaphore(CONNECTION_POOL_SIZE))


async def get_app_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


CurrentAppContext = Annotated[AppContext, Depends(get_app_context)]


async def get_settings(context: CurrentAppContext) -> Settings:
    return context.settings


async def get_services(context: CurrentAppContext) -> Services:
    return context.services


async def get_db_session(context: CurrentAppContext) -> AsyncIterator[Session]:
    async with (
        context.connection_semaphore,
        contextmanager_in_threadpool(context.session_factory.begin()) as db_session,
    ):
        yield db_session


async def run_transaction(
    context: AppContext, operation: Callable[[Session, *Arguments], Result], *arguments: *Arguments
) -> Result:
    """Unlike `DatabaseSession`, holds a pooled connection only while `operation` runs."""
    async with asynccontextmanager(get_db_session)(context) as db_session:
        return await run_in_threadpool(operation, db_session, *arguments)


AppSettings = Annotated[Settings, Depends(get_settings)]
AppServices = Annotated[Services, Depends(get_services)]
# One transaction per request. scope="function" commits it before the response is sent.
DatabaseSession = Annotated[Session, Depends(get_db_session, scope="function")]
